// A page served over plain HTTP to another machine cannot have one, and works online only.
if (isSecureContext)
  addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
