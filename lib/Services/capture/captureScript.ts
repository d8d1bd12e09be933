/**
 * Runs inside the capture page. It is a string because Hermes cannot return a function's source.
 * It polls, since a change to an input's `value` triggers no MutationObserver, and posts
 * `{serverUrl, streamKey}` on every scan that finds both. The app validates what it posts.
 */
export const CAPTURE_SCRIPT = String.raw`(function () {
  var SCAN_INTERVAL_MS = 500;
  var MAX_VALUE_LENGTH = 1200;
  var MAX_LABEL_WORD_COUNT = 4;
  var MAX_LABEL_DISTANCE = 3;
  var SERVER_URL = /rtmps?:\/\/[a-z0-9][^\s"'<>]*/i;
  var KEY_LABEL = /stream(ing)?[\s_-]*(key|schl(ü|ue)ssel)/i;
  var BACKUP_LABEL = /back[\s_-]?up|secondary|ersatz|sicherung/i;
  var MASK = /[•●◦·∙▪■…∗*]|\.{3}|x{8}/i;
  var TOKEN = /^[a-z0-9][\w.~-]{3,}([?=+\/][!-~]*)?$/i;
  var KNOWN_KEY = /^(FB-\d{6,}-\d+-\S{6,}|\d{15,20}\?\w+=\S+|stream-\d{15,}\S*|sk_[a-z]{2}-[a-z]+-\d_\S{8,}|live_\d+_\w{12,})$/;
  var IGNORED_PARENT = /^(SCRIPT|STYLE|NOSCRIPT|TEXTAREA)$/;
  var TEXT_FIELD = /^(text|textarea|password|url|search)$/;

  function describeField(field) {
    var labels = Array.from(field.labels || [], function (label) {
      return label.textContent;
    });
    var attributes = ['name', 'id', 'aria-label', 'placeholder', 'data-testid'].map(function (name) {
      return field.getAttribute(name);
    });
    return labels.concat(attributes).join(' ');
  }

  /* Lists fields and text nodes in document order. A text node has no description. */
  function collectItems(root, items) {
    var walker = document.createTreeWalker(root, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
    for (var node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.nodeType === Node.TEXT_NODE) {
        var text = node.length > MAX_VALUE_LENGTH ? '' : node.data.trim();
        if (text && !IGNORED_PARENT.test(node.parentNode.nodeName)) {
          items.push({value: text, description: null});
        }
      } else if (node.shadowRoot) {
        collectItems(node.shadowRoot, items);
      } else if (node.nodeName === 'INPUT' || node.nodeName === 'TEXTAREA') {
        if (TEXT_FIELD.test(node.type) && node.autocomplete !== 'current-password') {
          items.push({value: node.value.trim(), description: describeField(node)});
        }
      }
    }
    return items;
  }

  /* Returns the nearest text before the item that matches, unless another value is in between. */
  function findLabel(items, index, pattern) {
    for (var distance = 1; distance <= MAX_LABEL_DISTANCE && distance <= index; distance++) {
      var item = items[index - distance];
      if (item.description !== null || SERVER_URL.test(item.value)) {
        return '';
      }
      if (pattern.test(item.value) && item.value.split(' ').length <= MAX_LABEL_WORD_COUNT) {
        return /:\s*\S/.test(item.value) ? '' : item.value;
      }
      if (MASK.test(item.value) || isKeyLikeText(item.value)) {
        return '';
      }
    }
    return '';
  }

  /* Letters and digits together tell a key from a word, a number or a date. */
  function isKeyLikeText(text) {
    return text.length >= 10 && TOKEN.test(text) && /\d/.test(text) && /[a-z].*[a-z]/i.test(text);
  }

  function findServerUrl(items) {
    for (var index = 0; index < items.length; index++) {
      var item = items[index];
      var match = SERVER_URL.exec(item.value);
      if (match && !MASK.test(match[0])) {
        var prefix = item.value.slice(0, match.index);
        var isWholeValue = prefix + match[0] === item.value && /(^|:\s*)$/.test(prefix);
        var context = prefix + item.description + findLabel(items, index, /server|url/i);
        if (isWholeValue && !BACKUP_LABEL.test(context)) {
          return match[0];
        }
      }
    }
    return null;
  }

  /* A known shape outranks a field's own name, which outranks a nearby label. */
  function findStreamKey(items) {
    var best = {score: 0, value: null};
    items.forEach(function (item, index) {
      var isField = item.description !== null;
      var inline = isField ? null : /^([^:]{1,60}):\s+(\S+)$/.exec(item.value);
      var value = inline ? inline[2] : item.value;
      if (!(isField ? TOKEN.test(value) : isKeyLikeText(value)) || MASK.test(value)) {
        return;
      }
      var ownLabel = inline ? inline[1] : item.description || '';
      var nearbyLabel = inline ? '' : findLabel(items, index, KEY_LABEL);
      var score = 4 * KNOWN_KEY.test(value) + 2 * KEY_LABEL.test(ownLabel) + (nearbyLabel ? 1 : 0);
      if (score > best.score && !BACKUP_LABEL.test(ownLabel + nearbyLabel)) {
        best = {score: score, value: value};
      }
    });
    return best.value;
  }

  function scanPage() {
    var items = collectItems(document.documentElement, []);
    var serverUrl = findServerUrl(items);
    var streamKey = serverUrl && findStreamKey(items);
    if (streamKey) {
      window.ReactNativeWebView.postMessage(JSON.stringify({serverUrl: serverUrl, streamKey: streamKey}));
    }
  }

  clearInterval(window.tallyCueScanTimer);
  window.tallyCueScanTimer = setInterval(scanPage, SCAN_INTERVAL_MS);
  scanPage();
})();
true;`;
