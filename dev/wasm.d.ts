/** Metro serves a WebAssembly file as an asset; in the browser its module is its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
