export const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';
export const XLINK_NAMESPACE = 'http://www.w3.org/1999/xlink';
export const EPUB_NAMESPACE = 'http://www.idpf.org/2007/ops';
export const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
