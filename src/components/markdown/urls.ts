const OPENABLE_URL = /^(https:\/\/|mailto:|tel:)\S/i;
const IMAGE_URL = /^(https:\/\/\S|\/media\/[\da-f-]{36}$)/i;

export const isOpenableUrl = (url: string) => OPENABLE_URL.test(url);

export const isImageUrl = (url: string) => IMAGE_URL.test(url);
