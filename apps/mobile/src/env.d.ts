/// <reference types="expo/types" />

declare module '*.ttf' {
    const asset: number;
    export default asset;
}
declare module '*.mp3' {
    const asset: number;
    export default asset;
}
declare module '*.lyrics' {
    const asset: number;
    export default asset;
}
