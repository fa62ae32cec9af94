// Usage: node scripts/run-python.mjs MODULE [ARGUMENT...]
import { runPythonModule } from './python.mjs'

runPythonModule(process.argv.slice(2))
