declare module '*.css' {
  const text: string;
  export default text;
}

declare module '*.ttf' {
  const dataUrl: string;
  export default dataUrl;
}
