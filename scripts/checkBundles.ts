import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTE_COUNT = 6_000_000;

/** Source map paths are relative to the project's root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench|e2e)\/|^\/?src\/.*\.test\.tsx?$/;
const DEVICE_ADAPTERS_PATTERN = /^\/?src\/adapters\/createDeviceAdapters\.ts$/;

const platformMetadataSchema = v.object({ bundle: v.string() });
const metadataSchema = v.object({
  fileMetadata: v.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJson<Output>(filePath: string, schema: v.GenericSchema<unknown, Output>): Output {
  return v.parse(schema, JSON.parse(readFileSync(filePath, 'utf8')));
}

function findViolations(sources: string[], byteCount: number): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);
  // This also fails if the path format changes, which would otherwise let every module pass the filter above.
  if (!sources.some((source) => DEVICE_ADAPTERS_PATTERN.test(source))) {
    violations.push('does not contain the device adapters');
  }
  if (byteCount >= MAX_BYTECODE_BYTE_COUNT) {
    violations.push(`has ${byteCount} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTE_COUNT}`);
  }
  return violations;
}

/** Checks the output of `expo export --source-maps`, and sets the exit status to 1 on any violation. */
function checkBundles(exportDirectory: string): void {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'), metadataSchema);
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema);
    const byteCount = statSync(bundlePath).size;
    console.log(`${platform}: ${sources.length} modules, ${byteCount} bytes of bytecode`);
    for (const violation of findViolations(sources, byteCount)) {
      console.error(`The ${platform} bundle ${violation}`);
      process.exitCode = 1;
    }
  }
}

checkBundles(process.argv[2] ?? 'dist');
