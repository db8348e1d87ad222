export { LivePicture } from "./LivePicture";
export { createPictures, PicturesContext, usePictures, type Pictures } from "./pictures";
