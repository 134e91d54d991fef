import { PREVIEW_DIRECTORY, runExpo } from './support/project';

runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
