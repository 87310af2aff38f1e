import type { ReleaseConfig } from '../src/release-config';

export const EXAMPLE_CONFIG: ReleaseConfig = {
  publicUrl: 'https://mikor.example',
  officialLinks: [
    { labelHu: 'A fesztivál weboldala', labelEn: 'Festival website', url: 'https://festival.example' },
    { labelHu: 'A fesztivál az Instagramon', labelEn: 'Festival on Instagram', url: 'https://social.example/festival' },
  ],
};
