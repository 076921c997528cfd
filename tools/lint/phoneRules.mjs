// Faults that pass in Node and the browser, and show only on a phone.

const message = 'Hermes, the JavaScript engine on the phone, lacks this.';

const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const MISSING_STATICS = [
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'RegExp.escape',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.DisplayNames',
];

const noThirdPartyClassName = {
  meta: {
    messages: { unstyled: 'On a phone, class names reach only React Native’s own components. Use `style`.' },
  },
  create(context) {
    const thirdParty = new Set();
    return {
      ImportDeclaration({ source, specifiers }) {
        if (/^(\.|@\/|react-native$)/.test(source.value)) return;
        for (const { local } of specifiers) thirdParty.add(local.name);
      },
      'JSXAttribute[name.name=/[cC]lassName$/]'(node) {
        const [root] = context.sourceCode.getText(node.parent.name).split('.');
        if (thirdParty.has(root)) context.report({ node, messageId: 'unstyled' });
      },
    };
  },
};

export const phoneRules = {
  plugins: { phone: { rules: { 'no-third-party-class-name': noThirdPartyClassName } } },
  rules: {
    'phone/no-third-party-class-name': 'error',
    'no-restricted-globals': [
      'error',
      ...['FinalizationRegistry', 'Iterator', 'WebAssembly'].map(name => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { object: 'Alert', property: 'alert', message: 'It does nothing in a browser: use the kit’s confirm.' },
      ...MISSING_STATICS.map(name => name.split('.')).map(([object, property]) => ({
        object,
        property,
        message,
      })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      {
        selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
        message: `${message} Spread the iterator into an array first.`,
      },
    ],
  },
};
