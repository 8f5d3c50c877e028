import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

test('the generated configuration asks for location only while the app is in use', () => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(json.toString())._internal.modResults;

  if (Platform.OS === 'ios') {
    const keys = Object.keys(ios.infoPlist).filter((key) => /Location|Motion/.test(key));
    // The second lets the app ask for a precise position, also only while it is in use.
    expect(keys).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSLocationTemporaryUsageDescriptionDictionary',
    ]);
    expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('location');
  } else {
    const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => [
      $['android:name'].replace('android.permission.', ''),
      $['tools:node'] ?? 'ask',
    ]);
    expect(Object.fromEntries(declared.filter(([name]) => name.includes('LOCATION')))).toEqual({
      ACCESS_COARSE_LOCATION: 'ask',
      ACCESS_FINE_LOCATION: 'ask',
      ACCESS_BACKGROUND_LOCATION: 'remove',
    });
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  }
});
