import { useStrings } from '../../shared/i18n/use-strings';
import { Section } from '../../shared/ui/Section';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { WarningNote } from '../../shared/ui/WarningNote';
import { useAppState, usePhoneRuntime } from '../../store/hooks';
import { setLocationEnabled } from '../../store/location';

export function LocationSection() {
  const runtime = usePhoneRuntime();
  const strings = useStrings();
  const isEnabled = useAppState((state) => state.prefs.locationEnabled);
  const isDenied = useAppState((state) => state.isLocationDenied);
  return (
    <Section title={strings.location.title}>
      <SwitchRow
        label={strings.location.toggle}
        hint={strings.location.hint}
        isOn={isEnabled}
        onChange={(isOn) => void setLocationEnabled(runtime, isOn)}
      />
      {isDenied && (
        <WarningNote
          message={strings.location.denied}
          action={{ label: strings.common.openSettings, onPress: runtime.dependencies.locationProvider.openSettings }}
        />
      )}
    </Section>
  );
}
