import * as v from 'valibot';
import {
  int,
  SUMMARY_VERSION,
  summarySchema,
} from '../../../src/core/summary/schema';
import { noticeFor } from './notice';

const NOTICE = `// ${noticeFor('src/core/summary/schema.ts')}`;
const READ_HELP =
  'Gives nothing for a missing, corrupt or newer summary, which shows the empty face.';

type Schema =
  | v.StringSchema<undefined>
  | v.NumberSchema<undefined>
  | v.LiteralSchema<number, undefined>
  | v.PicklistSchema<v.PicklistOptions, undefined>
  | v.ArraySchema<v.GenericSchema, undefined>
  | v.ObjectSchema<v.ObjectEntries, undefined>;

interface Language {
  list(element: string): string;
  record(name: string, fields: (readonly [string, string])[]): string;
  choice(name: string, values: string[]): string;
}

function declarations(language: Language) {
  const declared = new Map<string, string>();
  const typeOf = (schema: Schema): string => {
    if (schema.type === 'string') return 'String';
    if (schema.type === 'literal' || schema === int) return 'Int';
    if (schema.type === 'array')
      return language.list(typeOf(schema.item as Schema));
    const name = v.getTitle(schema);
    if (name && schema.type === 'picklist') {
      declared.set(name, language.choice(name, schema.options.map(String)));
    } else if (name && schema.type === 'object') {
      const fields = Object.entries(schema.entries).map(
        ([field, type]) => [field, typeOf(type as Schema)] as const,
      );
      declared.set(name, language.record(name, fields));
    } else {
      throw new Error(`No native type for ${schema.type}`);
    }
    return name;
  };
  typeOf(summarySchema);
  return [...declared.values()].join('\n\n');
}

const swift: Language = {
  list: element => `[${element}]`,
  record: (name, fields) =>
    [
      `struct ${name}: Decodable {`,
      ...fields.map(([field, type]) => `  let ${field}: ${type}`),
      '}',
    ].join('\n'),
  choice: (name, values) =>
    `enum ${name}: String, Decodable {\n  case ${values.join(', ')}\n}`,
};

const kotlin: Language = {
  list: element => `List<${element}>`,
  record: (name, fields) =>
    [
      `@Serializable\ndata class ${name}(`,
      ...fields.map(([field, type]) => `    val ${field}: ${type},`),
      ')',
    ].join('\n'),
  choice: (name, values) =>
    [
      `@Serializable\nenum class ${name} {`,
      ...values.map(
        value => `    @SerialName("${value}") ${value.toUpperCase()},`,
      ),
      '}',
    ].join('\n'),
};

export const readers = () => ({
  'ios/Faces/Summary.generated.swift': `${NOTICE}

import Foundation

${declarations(swift)}

/// ${READ_HELP}
func decodeSummary(_ json: String) -> Summary? {
  let summary = try? JSONDecoder().decode(Summary.self, from: Data(json.utf8))
  return summary?.version == ${SUMMARY_VERSION} ? summary : nil
}
`,
  'android/shared/src/main/java/dev/prtracker/app/summary/Summary.generated.kt': `${NOTICE}

package dev.prtracker.app.summary

import kotlinx.serialization.SerialName
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json

${declarations(kotlin)}

private val format = Json { ignoreUnknownKeys = true }

/** ${READ_HELP} */
fun decodeSummary(json: String): Summary? =
    runCatching { format.decodeFromString(Summary.serializer(), json) }.getOrNull()?.takeIf { it.version == ${SUMMARY_VERSION} }
`,
});
