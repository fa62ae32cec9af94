import '../../src/polyfills'

import { createRoot } from 'react-dom/client'

import { App } from '../../src/App'
import { fakeServices } from '../fakes'

const services = {
  ...fakeServices,
  config: { apiUrl: `http://localhost:${import.meta.env.API_PORT ?? 8000}` }
}

// End-to-end tests and the browser console drive the stand-ins through this global.
window.services = services

createRoot(document.getElementById('root')).render(<App services={services} />)
