import { execSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Exports a project for one platform, and gives the export's folder. */
export function exportProject(platform, project = '.') {
  const folder = `build/${platform}`;
  const command = `npx expo export --platform ${platform} --output-dir ${folder}`;
  execSync(command, { cwd: project, env, stdio: 'pipe' });
  return `${project}/${folder}`;
}

/** Hermes ships its compiler for macOS, Windows and x86-64 Linux only. */
export const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
