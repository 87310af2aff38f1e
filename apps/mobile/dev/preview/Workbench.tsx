import { GALLERY_STATES } from '../gallery/gallery-states';
import { SAMPLE_TIMES } from '../sample-times';
import { NETWORK_SCENARIOS } from '../scenario-source';

interface ParameterSelectProps {
  label: string;
  name: string;
  options: [label: string, value: string][];
}

function ParameterSelect({ label, name, options }: ParameterSelectProps) {
  return (
    <label>
      {label}
      <select
        name={name}
        defaultValue={new URLSearchParams(location.search).get(name) ?? ''}
        onChange={(event) => event.currentTarget.form?.submit()}
      >
        <option value="">default</option>
        {options.map(([optionLabel, value]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function toOptions(values: readonly string[]): [string, string][] {
  return values.map((value) => [value, value]);
}

/** The app in a phone-sized frame, beside controls that reload it with other query parameters. */
export function Workbench() {
  return (
    <main className="workbench">
      <iframe title="Phone" src={location.href} />
      <form action="/">
        <h1>Phone preview</h1>
        <ParameterSelect label="Time" name="now" options={Object.entries(SAMPLE_TIMES)} />
        <ParameterSelect label="Network" name="network" options={toOptions(NETWORK_SCENARIOS)} />
        <ParameterSelect label="Gallery state" name="state" options={toOptions(Object.keys(GALLERY_STATES))} />
        <ParameterSelect label="Gallery language" name="language" options={toOptions(['hu', 'en'])} />
      </form>
    </main>
  );
}
