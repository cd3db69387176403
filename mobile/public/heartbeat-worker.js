// A file of its own, since the content security policy allows no worker made from a blob.
self.onmessage = ({ data: everyMs }) => setInterval(() => self.postMessage(null), everyMs);
