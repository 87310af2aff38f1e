import { LocationSection } from './LocationSection';
import { RemindersSection } from './RemindersSection';
import { SettingsScreen } from './SettingsScreen';

export function PhoneSettingsScreen() {
  return (
    <SettingsScreen
      deviceSections={
        <>
          <RemindersSection />
          <LocationSection />
        </>
      }
    />
  );
}
