import { READOUT_PATH } from '@ctc/contract'
import request from 'supertest'

/** A request to the endpoint, with no parts yet. */
export const postForm = (url: string) => request(url).post(READOUT_PATH)

/** A whole request, with the photo as bytes or as a file's path. */
export const postPhoto = (url: string, photo: Buffer | string = Buffer.from('bytes of a photo'), pageType = 'stats') =>
  postForm(url).field('pageType', pageType).attach('photo', photo, 'photo.jpg')
