export const apiUrl = 'http://localhost:8000'
