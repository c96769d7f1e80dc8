declare module 'sql.js/dist/*' {
  export { default } from 'sql.js';
}
