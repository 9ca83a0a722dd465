// Tells a browser that is too old for the app so. It must run in any, hence the old syntax.
// findLast is the newest feature that the app needs: Safari 15.4, Chrome 97, Firefox 104.
(function () {
  if ('findLast' in Array.prototype) return;
  const browsers = 'Safari (iOS) 15.4, Chrome 97, Edge 97, Samsung Internet 18, Firefox 104';
  document.body.innerHTML =
    '<main style="max-width: 30em; margin: auto; padding: 1em; font: 18px/1.5 sans-serif">' +
    '<div lang="ko" style="word-break: keep-all"><h1>브라우저가 너무 오래되었습니다</h1>' +
    '<p>휴대폰이나 브라우저를 업데이트하거나, 다른 기기에서 열어 주세요. 아래 버전부터 쓸 수 있습니다.</p></div>' +
    '<div lang="en"><h2>This browser is too old</h2>' +
    '<p>Update the phone or the browser, or use another device. The app works from these versions on.</p>' +
    ('<p>' + browsers + '</p></div></main>');
  document.body.style.overflow = 'auto';
})();
