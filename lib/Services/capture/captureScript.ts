/**
 * Runs inside the capture page. It is a string because Hermes cannot return a function's source.
 * It polls, since a change to an input's `value` triggers no MutationObserver. Each scan posts
 * `{serverUrl, streamKey}`, or `null` when a value is missing or ambiguous. The app validates both.
 */
export const CAPTURE_SCRIPT = String.raw`(function () {
  var SCAN_INTERVAL_MS = 500;
  var MAX_VALUE_LENGTH = 1200;
  var MAX_LABEL_DISTANCE = 6;
  var SERVER_URL = /^([^:]*:\s*)?(rtmps?:\/\/[a-z0-9][^\s"'<>]*)$/i;
  var KEY_LABEL = /stream(ing)?[\s_-]*(key|schl(ü|ue)ssel)(?![ _-]?(name|id|title|type)\b)/i;
  var BACKUP_LABEL = /back[\s_-]?up|secondary|ersatz|sicherung/i;
  var HELP_TEXT = /[.!]$|^(\S+\s+){4}|^(copy|kopieren|optional)$/i;
  var PLAIN_WORD = /^([A-Z][a-z]+|URL|undefined|null)$/;
  var MASK = /[•●◦·∙▪■…∗*]|\.{3}|x{8}/i;
  var TOKEN = /^[a-z0-9][\w.~-]{3,}([?=+\/][!-~]*)?$/i;
  var KNOWN_KEY = /^(FB-\d{6,}-\d+-\S{6,}|\d{15,20}\?\w+=\S+|stream-\d{15,}\S*|sk_[a-z]{2}-[a-z]+-\d_\S{8,}|live_\d+_\w{12,})$/;
  var IGNORED_PARENT = /^(SCRIPT|STYLE|NOSCRIPT|TEXTAREA)$/;
  var TEXT_FIELD = /^(text|textarea|password|url|search)$/;
  var CONTROL_SELECTOR = 'a, button, [role=button]';
  var BLOCK_SELECTOR = CONTROL_SELECTOR + ', :not(span):not(b):not(strong):not(em):not(mark)';

  function describeField(field) {
    var labels = Array.from(field.labels || [], function (label) {
      return label.textContent;
    });
    var attributes = ['name', 'id', 'aria-label', 'placeholder', 'data-testid'].map(function (name) {
      return field.getAttribute(name);
    });
    return labels.concat(attributes).join('\n');
  }

  /* Lists fields and runs of adjacent text nodes in document order. Text has no description. */
  function collectItems(root, items) {
    var walker = document.createTreeWalker(root, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
    var textRun = null;
    for (var node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.nodeType !== Node.TEXT_NODE) {
        var tagName = node.nodeName;
        textRun = tagName === 'WBR' ? textRun : null;
        if (node.shadowRoot) {
          collectItems(node.shadowRoot, items);
        } else if (tagName === 'INPUT' || tagName === 'TEXTAREA') {
          if (TEXT_FIELD.test(node.type) && node.autocomplete !== 'current-password') {
            items.push({element: node, rawText: node.value, description: describeField(node)});
          }
        }
      } else if (textRun && textRun.element === node.parentElement) {
        textRun.rawText += node.data;
      } else if (!IGNORED_PARENT.test(node.parentNode.nodeName)) {
        textRun = {element: node.parentElement || root.host, rawText: node.data, description: null};
        items.push(textRun);
      }
    }
    return items;
  }

  /* Returns the nearest short text before the item, skipping help text and controls. */
  function findLabel(items, index) {
    for (var distance = 1; distance <= MAX_LABEL_DISTANCE && distance <= index; distance++) {
      var item = items[index - distance];
      if (item.description !== null || MASK.test(item.value) || /:\s*\S+$/.test(item.value)) {
        return '';
      }
      if (!HELP_TEXT.test(item.value) && !item.element.closest(CONTROL_SELECTOR)) {
        return item.value;
      }
    }
    return '';
  }

  /* Letters and digits together tell a key from a word, a number or a date. */
  function isKeyLikeText(text) {
    return text.length >= 10 && TOKEN.test(text) && /\d/.test(text) && /[a-z].*[a-z]/i.test(text);
  }

  /* True when the item's text may continue in an adjacent inline element. */
  function isFragment(items, index) {
    return [index - 1, index + 1].some(function (otherIndex) {
      var first = items[Math.min(index, otherIndex)];
      var second = items[Math.max(index, otherIndex)];
      if (!first || !second || /\s$/.test(first.rawText) || /^\s/.test(second.rawText)) {
        return false;
      }
      var text = items[otherIndex].value;
      var isLabel = /\s|:$/.test(text) || PLAIN_WORD.test(text) || KEY_LABEL.test(text);
      return !isLabel && first.element.closest(BLOCK_SELECTOR) === second.element.closest(BLOCK_SELECTOR);
    });
  }

  /* Prefers the server in the key's own section. It can be hidden, as under advanced settings. */
  function findServerUrl(items, keyElement) {
    var servers = items.flatMap(function (item, index) {
      var match = SERVER_URL.exec(item.value);
      if (!match || MASK.test(match[2]) || isFragment(items, index)) {
        return [];
      }
      var labels = [match[1], item.description, findLabel(items, index)].join();
      return BACKUP_LABEL.test(labels) ? [] : [{element: item.element, value: match[2]}];
    });
    for (var section = keyElement; section; section = section.parentElement) {
      var server = servers.find(function (candidate) {
        return section.contains(candidate.element);
      });
      if (server) {
        return server.value;
      }
    }
    return servers.length > 0 ? servers[0].value : null;
  }

  /* A known shape outranks a field's own name, which outranks a nearby label. A tie gives null. */
  function findStreamKey(items) {
    var best = {score: 0, value: null};
    items.forEach(function (item, index) {
      var isField = item.description !== null;
      var inline = isField ? null : /^([^:]{1,60}):\s+(\S+)$/.exec(item.value);
      var value = inline ? inline[2] : item.value;
      var isKeyLike = isKeyLikeText(value);
      if (!(isField ? TOKEN.test(value) : isKeyLike) || MASK.test(value) || PLAIN_WORD.test(value)) {
        return;
      }
      var ownLabel = inline ? inline[1] : item.description || '';
      var nearbyLabel = inline ? '' : findLabel(items, index);
      var score =
        4 * KNOWN_KEY.test(value) + 2 * KEY_LABEL.test(ownLabel) + (isKeyLike && KEY_LABEL.test(nearbyLabel));
      if (score === 0 || score < best.score || BACKUP_LABEL.test(ownLabel + nearbyLabel)) {
        return;
      }
      if (item.element.getClientRects().length > 0 && !isFragment(items, index)) {
        var isTie = score === best.score && value !== best.value;
        best = {score: score, value: isTie ? null : value, element: item.element};
      }
    });
    return best.value ? best : null;
  }

  function scanPage() {
    var items = collectItems(document.documentElement, []).filter(function (item) {
      item.value = item.rawText.length > MAX_VALUE_LENGTH ? '' : item.rawText.trim();
      return item.value || item.description !== null;
    });
    var key = findStreamKey(items);
    var serverUrl = key && findServerUrl(items, key.element);
    var values = serverUrl && {serverUrl: serverUrl, streamKey: key.value};
    window.ReactNativeWebView.postMessage(JSON.stringify(values));
  }

  clearInterval(window.tallyCueScanTimer);
  window.tallyCueScanTimer = setInterval(scanPage, SCAN_INTERVAL_MS);
  scanPage();
})();
true;`;
