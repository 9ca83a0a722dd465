// The browsers inside KakaoTalk and Naver's app. They keep a storage of their own, and print or
// download only as far as that app has built it in.
export default /KAKAOTALK|NAVER\(inapp/i.test(globalThis.navigator?.userAgent ?? '');
