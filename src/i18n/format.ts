import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import 'dayjs/locale/bn';
import 'dayjs/locale/bs';
import 'dayjs/locale/de';
import 'dayjs/locale/fa';
import 'dayjs/locale/fr';
import 'dayjs/locale/id';
import 'dayjs/locale/tr';
import 'dayjs/locale/ur';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: string): string {
  // The digits of a bare "ar" depend on the device's ICU version.
  const format =
    numberFormats.get(language) ?? new Intl.NumberFormat(language === 'ar' ? 'ar-EG' : language);
  numberFormats.set(language, format);
  return format.format(value);
}

export function localizeDigits(text: string, language: string): string {
  return text.replace(/\d/g, (digit) => formatNumber(Number(digit), language));
}

/** Formats in the device's time zone. `pattern` is a dayjs pattern; `LL` is the long date. */
export function formatDate(date: string | Date, language: string, pattern = 'LL'): string {
  return localizeDigits(dayjs(date).locale(language).format(pattern), language);
}
