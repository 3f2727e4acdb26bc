/** A text in capitals, without accents. */
export const plainText = (text: string): string => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toUpperCase()

/** The words of a name in capitals, without accents or punctuation. */
export const plainWords = (text: string): string[] => plainText(text).match(/[A-Z0-9]+/g) ?? []
