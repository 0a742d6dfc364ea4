// SEAM
export type VoiceServices = object;
