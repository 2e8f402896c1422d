import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'output');
