export const LINK_OFFLINE_MESSAGE = 'Link needs internet — use QR instead';
