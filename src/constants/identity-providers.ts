import type { IdentityProvider } from '@contracts/account';

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: 'Apple',
  google: 'Google',
  microsoft: 'Microsoft',
  linkedin: 'LinkedIn',
};

interface ButtonColors {
  background: string;
  border: string;
  text: string;
}

/** The sign-in button colours that each provider's brand rules prescribe. */
export const PROVIDER_BUTTON_COLORS: Record<
  IdentityProvider,
  Record<'light' | 'dark', ButtonColors>
> = {
  apple: {
    light: { background: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
  microsoft: {
    light: { background: '#FFFFFF', border: '#8C8C8C', text: '#5E5E5E' },
    dark: { background: '#2F2F2F', border: '#2F2F2F', text: '#FFFFFF' },
  },
  linkedin: {
    light: { background: '#0A66C2', border: '#0A66C2', text: '#FFFFFF' },
    dark: { background: '#0A66C2', border: '#0A66C2', text: '#FFFFFF' },
  },
};

/** The logos that must appear in full colour, as SVG paths in a 24 × 24 box. */
export const PROVIDER_LOGO_PATHS = {
  google: [
    {
      fill: '#4285F4',
      d: 'M22.56 12.25c0-.78-.07-1.53-.2-2.25H12v4.26h5.92c-.26 1.37-1.04 2.53-2.21 3.31v2.77h3.57c2.08-1.92 3.28-4.74 3.28-8.09z',
    },
    {
      fill: '#34A853',
      d: 'M12 23c2.97 0 5.46-.98 7.28-2.66l-3.57-2.77c-.98.66-2.23 1.06-3.71 1.06-2.86 0-5.29-1.93-6.16-4.53H2.18v2.84C3.99 20.53 7.7 23 12 23z',
    },
    {
      fill: '#FBBC05',
      d: 'M5.84 14.09c-.22-.66-.35-1.36-.35-2.09s.13-1.43.35-2.09V7.07H2.18C1.43 8.55 1 10.22 1 12s.43 3.45 1.18 4.93z',
    },
    {
      fill: '#EA4335',
      d: 'M12 5.38c1.62 0 3.06.56 4.21 1.64l3.15-3.15C17.45 2.09 14.97 1 12 1 7.7 1 3.99 3.47 2.18 7.07l3.66 2.84c.87-2.6 3.3-4.53 6.16-4.53z',
    },
  ],
  microsoft: [
    { fill: '#F25022', d: 'M1.5 1.5h10v10h-10z' },
    { fill: '#7FBA00', d: 'M12.5 1.5h10v10h-10z' },
    { fill: '#00A4EF', d: 'M1.5 12.5h10v10h-10z' },
    { fill: '#FFB900', d: 'M12.5 12.5h10v10h-10z' },
  ],
};
