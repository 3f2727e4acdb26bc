import { useEffect, useState } from 'react'
import { Keyboard, useWindowDimensions } from 'react-native'

/** No phone is this tall on its side. */
const TABLET_HEIGHT = 600

/** Whether the keyboard is open on a sideways phone, where it leaves room for little but the field. */
export const useKeyboardCramp = (): boolean => {
  const { width, height } = useWindowDimensions()
  const [isOpen, setIsOpen] = useState(false)

  useEffect(() => {
    const listeners = [
      // Only iOS tells beforehand, which spares a jump.
      Keyboard.addListener('keyboardWillShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])

  return isOpen && width > height && height < TABLET_HEIGHT
}
