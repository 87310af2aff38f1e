import releaseConfig from '../release-config.json';
import { parseReleaseConfig } from '../src/release-config';

try {
  const { publicUrl } = parseReleaseConfig(releaseConfig);
  console.log(`The release configuration is valid. The app will use ${publicUrl}.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
