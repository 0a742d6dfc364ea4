/** Every number has its source in docs/crisis-help.md. Add none without one. */

export const EMERGENCY_SERVICES = ['emergency', 'police', 'ambulance'] as const;
export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];
export type EmergencyNumbers = Partial<Record<EmergencyService, string>>;

export const EMERGENCY_NUMBERS = {
  AE: { police: '999', ambulance: '998' },
  AT: { emergency: '112' },
  AU: { emergency: '000' },
  BA: { police: '122', ambulance: '124' },
  BD: { emergency: '999' },
  BE: { emergency: '112' },
  BH: { emergency: '999' },
  CA: { emergency: '911' },
  CH: { emergency: '112' },
  DE: { emergency: '112' },
  DK: { emergency: '112' },
  DZ: { emergency: '1548' },
  EG: { police: '122', ambulance: '123' },
  FR: { emergency: '112' },
  GB: { emergency: '999' },
  HR: { emergency: '112' },
  ID: { emergency: '112', police: '110' },
  IE: { emergency: '112' },
  IN: { emergency: '112' },
  IQ: { emergency: '911' },
  IR: { police: '110', ambulance: '115' },
  JO: { emergency: '911' },
  KW: { emergency: '112' },
  LB: { emergency: '112' },
  LY: { emergency: '1515' },
  MA: { police: '190', ambulance: '150' },
  ME: { police: '122', ambulance: '124' },
  MY: { emergency: '999' },
  NL: { emergency: '112' },
  OM: { emergency: '9999' },
  PK: { police: '15', ambulance: '115' },
  PS: { police: '100', ambulance: '101' },
  QA: { emergency: '999' },
  RS: { police: '192', ambulance: '194' },
  SA: { police: '999', ambulance: '997' },
  SE: { emergency: '112' },
  SN: { police: '17', ambulance: '15' },
  TN: { police: '197', ambulance: '190' },
  TR: { emergency: '112' },
  US: { emergency: '911' },
  YE: { emergency: '199' },
  ZA: { emergency: '112' },
} satisfies Record<string, EmergencyNumbers>;

export type CountryCode = keyof typeof EMERGENCY_NUMBERS;
export const COUNTRY_CODES = Object.keys(EMERGENCY_NUMBERS) as CountryCode[];

export interface Helpline {
  /** The service's own name, which is not translated. */
  name: string;
  phoneNumber: string;
  topics: ('distress' | 'abuse')[];
}

export const HELPLINES: Partial<Record<CountryCode, Helpline[]>> = {
  AT: [{ name: 'TelefonSeelsorge', phoneNumber: '142', topics: ['distress'] }],
  BA: [
    { name: 'SOS telefon, Federacija BiH', phoneNumber: '1265', topics: ['abuse'] },
    { name: 'SOS telefon, Republika Srpska', phoneNumber: '1264', topics: ['abuse'] },
  ],
  BD: [{ name: 'ন্যাশনাল হেল্পলাইন সেন্টার', phoneNumber: '109', topics: ['abuse'] }],
  CA: [{ name: 'Suicide Crisis Helpline', phoneNumber: '988', topics: ['distress'] }],
  CH: [{ name: 'Die Dargebotene Hand', phoneNumber: '143', topics: ['distress'] }],
  DE: [
    { name: 'TelefonSeelsorge', phoneNumber: '0800 111 0 111', topics: ['distress'] },
    { name: 'Hilfetelefon „Gewalt gegen Frauen“', phoneNumber: '116 016', topics: ['abuse'] },
  ],
  FR: [
    { name: 'Numéro national de prévention du suicide', phoneNumber: '3114', topics: ['distress'] },
    { name: 'Violences Femmes Info', phoneNumber: '3919', topics: ['abuse'] },
  ],
  GB: [
    { name: 'Samaritans', phoneNumber: '116 123', topics: ['distress'] },
    { name: 'National Domestic Abuse Helpline', phoneNumber: '0808 2000 247', topics: ['abuse'] },
  ],
  ID: [{ name: 'SAPA 129', phoneNumber: '129', topics: ['abuse'] }],
  IR: [{ name: 'اورژانس اجتماعی', phoneNumber: '123', topics: ['distress', 'abuse'] }],
  PK: [{ name: 'Ministry of Human Rights Helpline', phoneNumber: '1099', topics: ['abuse'] }],
  TR: [{ name: 'Alo 183 Sosyal Destek Hattı', phoneNumber: '183', topics: ['abuse'] }],
  US: [
    { name: '988 Suicide & Crisis Lifeline', phoneNumber: '988', topics: ['distress'] },
    {
      name: 'National Domestic Violence Hotline',
      phoneNumber: '1 800 799 7233',
      topics: ['abuse'],
    },
  ],
};
