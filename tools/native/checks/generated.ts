import type { Files } from '../files';
import { generatedSources } from '../sources';

/** The Swift and Kotlin readers agree with the summary's schema because they are made from it. */
export function* checkGenerated(files: Files) {
  for (const [path, text] of Object.entries(generatedSources())) {
    if (files.find(path).length === 0 || files.text(path) !== text) {
      yield `${path} is out of date: run npm run generate:native`;
    }
  }
}
