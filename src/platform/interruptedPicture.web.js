// A page that is ended while the camera is open gets no result afterwards.
export const pickFor = (_field, pick) => pick();

export const takeInterrupted = async () => [];
