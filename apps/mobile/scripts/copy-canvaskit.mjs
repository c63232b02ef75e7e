// The browser build serves Skia's WebAssembly from its own files.
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

const source = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm');
cpSync(source, new URL('../public/canvaskit.wasm', import.meta.url));
