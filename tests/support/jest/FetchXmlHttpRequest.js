const OPENED = 1;
const DONE = 4;

/** The part of XMLHttpRequest that Firestore's transactions use, which Node lacks. */
module.exports = class FetchXmlHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = null;

  open(method, url) {
    this.url = url;
    this.options = { method, headers: { Connection: 'close' } };
    this.readyState = OPENED;
  }

  setRequestHeader(name, value) {
    this.options.headers[name] = value;
  }

  async send(body) {
    try {
      const response = await fetch(this.url, { ...this.options, body });
      this.responseText = await response.text();
      this.status = response.status;
    } catch {
      // A network failure is reported as status 0.
    }
    this.readyState = DONE;
    this.onreadystatechange?.();
  }
};
