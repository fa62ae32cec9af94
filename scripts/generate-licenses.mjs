// Writes the list on the app's Licences screen from the production dependencies and the fonts.
// With --check, writes nothing and fails when the committed list is stale.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'

const OUTPUT_PATH = 'src/screens/account/generated/licenses.json'
const FONT_LICENSE_DIRECTORY = 'assets/font-licenses'
const LICENSE_FILE_PATTERN = /^licen[cs]e/i
const RULE_LINE_PATTERN = /^[-=]{3,}$/gm
// The Apache appendix follows the terms, and only explains how to apply them to a new work.
const APACHE_APPENDIX_PATTERN = /APPENDIX: How to apply the Apache License.*/s
// Some MIT files have no blank line between the copyright notice and this shared paragraph.
const PARAGRAPH_BREAK_PATTERN = /\n\s*\n|\n(?=Permission is hereby granted)/
// Packages that ship a licence file but name no licence in package.json.
const LICENSE_BY_PACKAGE = { suncalc: 'BSD-2-Clause' }

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'))

/** Returns unwrapped paragraphs, so that licences with the same terms yield equal strings. */
function readParagraphs(filePath) {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(RULE_LINE_PATTERN, '')
    .replace(APACHE_APPENDIX_PATTERN, '')
    .trim()
    .split(PARAGRAPH_BREAK_PATTERN)
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
}

function describePackage(name) {
  const directory = path.join('node_modules', name)
  const { license = LICENSE_BY_PACKAGE[name] } = readJson(path.join(directory, 'package.json'))
  if (!license) throw new Error(`${name} names no licence. Add it to LICENSE_BY_PACKAGE.`)
  const fileName = readdirSync(directory).find((entry) => LICENSE_FILE_PATTERN.test(entry))
  const paragraphs = fileName ? readParagraphs(path.join(directory, fileName)) : []
  return { name, license, paragraphs }
}

function describeFont(fileName) {
  const paragraphs = readParagraphs(path.join(FONT_LICENSE_DIRECTORY, fileName))
  return {
    name: path.parse(fileName).name.replace(/(?<=[a-z])(?=[A-Z])/g, ' '),
    license: paragraphs.join().includes('SIL Open Font License') ? 'OFL-1.1' : 'Apache-2.0',
    paragraphs
  }
}

const entries = [
  ...readdirSync(FONT_LICENSE_DIRECTORY).sort().map(describeFont),
  ...Object.keys(readJson('package.json').dependencies).sort().map(describePackage)
]
// Each distinct paragraph is written once, and the entries refer to it by index.
const paragraphs = [...new Set(entries.flatMap((entry) => entry.paragraphs))]
const licenses = entries.map((entry) => ({
  name: entry.name,
  license: entry.license,
  paragraphIndexes: entry.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph))
}))
const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }
const source = await format(JSON.stringify({ licenses, paragraphs }), prettierOptions)

if (!process.argv.includes('--check')) {
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true })
  writeFileSync(OUTPUT_PATH, source)
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== source) {
  console.error(`${OUTPUT_PATH} is stale. Run: node scripts/generate-licenses.mjs`)
  process.exitCode = 1
}
