// SCAFFOLD
export function usePhotoMaintenance(): void {}
