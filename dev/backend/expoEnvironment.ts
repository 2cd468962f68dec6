/** Lets the Expo CLI run without internet access. A value in the environment takes precedence. */
export function getExpoEnvironment(variables: Record<string, string>): NodeJS.ProcessEnv {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    // The TypeScript setup rewrites tsconfig.json, and fails on Node 20.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...process.env,
    ...variables,
  };
}

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
