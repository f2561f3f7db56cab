// A browser handles touch itself, and is spared the library's script.
export { Fragment as TouchRoot } from 'react';
