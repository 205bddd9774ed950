/** What to press, what then shows, and anything to type in between. */
export type Step = [press: string, shows: string, typed?: string];

export type ForeignSite = {
  name: string;
  packages: string[];
  /** Within each package, the folder that is the site's root. */
  folder?: string;
  /** What a library leaves to whoever uses it. */
  pages?: (
    read: (file: string) => Promise<string>,
  ) => Promise<Record<string, string>>;
  path?: string;
  /** Its steps load other pages. */
  hasManyPages?: boolean;
  steps: Step[];
};

const page = (head: string, body: string) =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">${head}<body>${body}`;
const styles = (...paths: string[]) =>
  paths.map(path => `<link rel="stylesheet" href="/${path}">`).join('');
const scripts = (...paths: string[]) =>
  paths.map(path => `<script src="/${path}"></script>`).join('');
const single = (head: string, body: string) => async () => ({
  '/index.html': page(head, body),
});

const GOVUK_PAGES = [
  [
    'accordion/template-default',
    'details/template-default',
    'table/template-default',
  ],
  ['radios/template-with-conditional-items', 'select/template-default'],
  ['character-count/template-default', 'date-input/template-default'],
  ['tabs/template-default', 'error-summary/template-default'],
  ['summary-list/template-default', 'panel/template-default'],
];

export const catalogue: ForeignSite[] = [
  {
    name: 'GOV.UK Frontend',
    packages: ['govuk-frontend@6.6.0'],
    folder: 'dist/govuk',
    hasManyPages: true,
    path: '/1.html',
    pages: async read =>
      Object.fromEntries(
        await Promise.all(
          GOVUK_PAGES.map(async (parts, at) => [
            `/${at + 1}.html`,
            page(
              styles('govuk-frontend.min.css'),
              `${await read('components/header/template-default.html')}
              <main class="govuk-width-container"><h1 class="govuk-heading-l">Step ${
                at + 1
              }</h1>
              ${(
                await Promise.all(
                  parts.map(part => read(`components/${part}.html`)),
                )
              ).join('')}
              <a class="govuk-link" href="${at + 2}.html">Continue</a></main>
              ${await read('components/footer/template-default.html')}
              <script type="module">import { initAll } from '/govuk-frontend.min.js';
                document.body.className = 'govuk-template__body govuk-frontend-supported'; initAll()</script>`,
            ),
          ]),
        ),
      ),
    steps: [
      ['text=Section A', '.govuk-accordion__section--expanded'],
      ['summary', 'details[open]'],
      ['a:text("Continue")', 'text=Step 2'],
      ['label:text-is("Phone")', 'text=Phone number'],
      ['#contact-phone', 'text=Phone number', '020 7946 0000'],
      ['a:text("Continue")', 'text=Step 3'],
      [
        'textarea',
        '.govuk-character-count__status:text("5 characters")',
        'Hello',
      ],
      ['a:text("Continue")', 'text=Step 4'],
      ['.govuk-tabs__tab:text("Past week")', 'h2:text("Past week")'],
      ['a:text("Continue")', 'text=Step 5'],
    ],
  },
  {
    name: 'SB Admin 2 (Bootstrap, jQuery, charts)',
    packages: ['startbootstrap-sb-admin-2@4.1.4'],
    hasManyPages: true,
    steps: [
      ['a:has-text("Charts")', 'text=Donut Chart'],
      ['a:has-text("Tables")', 'text=Showing 1 to 10'],
      ['[type=search]', 'text=filtered from', 'London'],
      ['a:has-text("Components")', '#collapseTwo.show'],
      ['a:text("Cards")', 'h1:text("Cards")'],
      ['#userDropdown', 'text=Activity Log'],
      ['.dropdown-item:has-text("Logout")', '#logoutModal.show'],
      ['button:text("Cancel")', 'body:not(.modal-open)'],
      ['a:has-text("Buttons")', 'h1:text("Buttons")'],
      ['.nav-link:has-text("Dashboard")', 'text=Earnings Overview'],
    ],
  },
  {
    name: 'Shoelace (web components)',
    packages: ['@shoelace-style/shoelace@2.20.1'],
    folder: 'cdn',
    pages: single(
      `${styles(
        'themes/light.css',
      )}<script type="module" src="/shoelace.js"></script><style>:not(:defined) { visibility: hidden }</style>`,
      `<sl-input label="Name" clearable></sl-input><output id="said"></output>
      <sl-select label="Account"><sl-option value="a">Current</sl-option><sl-option value="b">Savings</sl-option></sl-select>
      <sl-switch>Paperless</sl-switch><sl-rating value="3"></sl-rating><sl-icon name="bank"></sl-icon>
      <sl-tab-group><sl-tab slot="nav" panel="a">Fixed</sl-tab><sl-tab slot="nav" panel="b">Tracker</sl-tab>
        <sl-tab-panel name="a">3.9%</sl-tab-panel><sl-tab-panel name="b">5.4%</sl-tab-panel></sl-tab-group>
      <sl-button variant="primary" onclick="terms.show()">Terms</sl-button><sl-dialog id="terms" label="Small print">Be kind</sl-dialog>
      <script>for (const type of ['sl-input', 'sl-change']) addEventListener(type, ({ target }) => said.value = 'Heard ' + (target.checked ?? target.value))</script>`,
    ),
    steps: [
      ['sl-input input', 'text=Heard Ada', 'Ada'],
      ['sl-select', 'sl-option:has-text("Savings")'],
      ['sl-option:has-text("Savings")', 'text=Heard b'],
      ['sl-switch', 'text=Heard true'],
      ['sl-tab:has-text("Tracker")', 'text=5.4%'],
      ['sl-button', 'text=Small print'],
    ],
  },
  {
    name: 'Ant Design (React, CSS in JS)',
    packages: [
      'antd@5.29.3',
      'react@18.3.1',
      'react-dom@18.3.1',
      'dayjs@1.12.2',
    ],
    pages: single(
      scripts(
        'umd/react.production.min.js',
        'umd/react-dom.production.min.js',
        'dayjs.min.js',
        'dist/antd.min.js',
      ),
      `<div id="app"></div><script>
      const { Form, Input, Select, DatePicker, Checkbox, Button, Modal } = antd, h = React.createElement;
      const item = (name, control, more) => h(Form.Item, { name, label: name, rules: [{ required: true }], ...more }, control);
      ReactDOM.createRoot(app).render(h(Form, { onFinish: all => Modal.success({ title: all.who + ' has ' + all.plan }) },
        item('who', h(Input)), item('plan', h(Select, { options: [{ value: 'Gold' }, { value: 'Silver' }] })),
        item('day', h(DatePicker)), item('agreed', h(Checkbox, null, 'I agree'), { valuePropName: 'checked' }),
        h(Button, { htmlType: 'submit', type: 'primary' }, 'Apply')))</script>`,
    ),
    steps: [
      ['text=Apply', 'text=is required'],
      ['#who', '.ant-input-status-success', 'Ada'],
      ['.ant-select', '.ant-select-item:has-text("Silver")'],
      ['.ant-select-item:has-text("Silver")', '.ant-select-selection-item'],
      ['#day', '.ant-picker-cell-today'],
      ['.ant-picker-cell-today', '.ant-picker-status-success'],
      ['text=I agree', '.ant-checkbox-checked'],
      ['text=Apply', 'text=Ada has Silver'],
    ],
  },
  {
    name: 'Element Plus (Vue)',
    packages: ['element-plus@2.14.10', 'vue@3.5.49'],
    pages: single(
      styles('dist/index.css') +
        scripts('dist/vue.global.prod.js', 'dist/index.full.min.js'),
      `<div id="app"><el-input v-model="who"></el-input><input id="lazy" v-model.lazy="town"><p>{{ who }} of {{ town }} has {{ plan }}</p>
        <el-select v-model="plan"><el-option value="Gold"></el-option><el-option value="Silver"></el-option></el-select>
        <el-collapse><el-collapse-item title="Fees">None at all</el-collapse-item></el-collapse>
        <el-button @click="open = true">Terms</el-button><el-drawer v-model="open" size="70%">Be kind</el-drawer></div>
      <script>Vue.createApp({ data: () => ({ who: '', town: '', plan: '', open: false }) }).use(ElementPlus).mount('#app')</script>`,
    ),
    steps: [
      ['.el-input', 'text=Ada of', 'Ada'],
      ['#lazy', 'text=Ada of', 'Leeds'],
      ['.el-select', 'text=of Leeds'],
      ['li:has-text("Silver")', 'text=has Silver'],
      ['text=Fees', 'text=None at all'],
      ['text=Terms', 'text=Be kind'],
    ],
  },
  {
    name: 'docsify (a hash router)',
    packages: ['docsify@5.1.0'],
    pages: async read => ({
      '/index.html': page(
        styles('dist/themes/core.min.css'),
        `<div id="app"></div><script>$docsify = { loadNavbar: true }</script>${scripts(
          'dist/docsify.min.js',
        )}`,
      ),
      '/_navbar.md': '- [Licence](licence.md)',
      '/licence.md': await read('LICENSE'),
    }),
    steps: [
      ['.app-nav a', 'text=Permission is hereby granted'],
      ['.sidebar-toggle-button', '.sidebar.show'],
    ],
  },
  {
    name: 'Ionic (web components, scripted animation)',
    packages: ['@ionic/core@8.8.21'],
    pages: single(
      `${styles(
        'css/ionic.bundle.css',
      )}<script type="module" src="/dist/ionic/ionic.esm.js"></script>`,
      `<ion-app><ion-header><ion-toolbar color="primary"><ion-title id="said">Apply</ion-title></ion-toolbar></ion-header><ion-content><ion-list>
        <ion-item><ion-input label="Name" label-placement="floating"></ion-input></ion-item>
        <ion-item><ion-toggle>Paperless</ion-toggle></ion-item>
        <ion-item><ion-select label="Plan"><ion-select-option>Gold</ion-select-option><ion-select-option>Silver</ion-select-option></ion-select></ion-item>
        </ion-list><ion-button id="open">Terms</ion-button>
        <ion-modal trigger="open" initial-breakpoint="0.5"><ion-content>Be kind</ion-content></ion-modal></ion-content></ion-app>
      <script>for (const type of ['ionInput', 'ionChange']) addEventListener(type, ({ detail }) => said.textContent = 'Heard ' + detail.value)</script>`,
    ),
    steps: [
      ['ion-input', 'text=Heard Ada', 'Ada'],
      ['ion-toggle', 'text=Heard on'],
      ['ion-select', 'ion-alert button:has-text("Silver")'],
      ['ion-alert button:has-text("Silver")', 'ion-alert [aria-checked=true]'],
      ['ion-alert button:has-text("OK")', 'text=Heard Silver'],
      ['ion-button', 'text=Be kind'],
    ],
  },
  {
    name: 'Material UI (React, Emotion)',
    packages: ['@mui/material@5.18.0', 'react@18.3.1', 'react-dom@18.3.1'],
    pages: single(
      scripts(
        'umd/react.production.min.js',
        'umd/react-dom.production.min.js',
        'umd/material-ui.production.min.js',
      ),
      `<div id="app"></div><script>
      const { Stack, TextField, Autocomplete, MenuItem, Slider, Alert } = MaterialUI, h = React.createElement;
      function App() {
        const [said, say] = React.useState('nothing');
        return h(Stack, { spacing: 3 }, h(Alert, null, 'Heard ' + said),
          h(Autocomplete, { id: 'town', options: ['Leeds', 'London', 'York'], onChange: (_, town) => say(town),
            renderInput: field => h(TextField, { ...field, label: 'Town' }) }),
          h(TextField, { id: 'plan', select: true, label: 'Plan', defaultValue: '', onChange: ({ target }) => say(target.value) },
            ['Gold', 'Silver'].map(value => h(MenuItem, { value, key: value }, value))),
          h(Slider, { step: 10, onChangeCommitted: (_, value) => say(value) }));
      }
      ReactDOM.createRoot(app).render(h(App))</script>`,
    ),
    steps: [
      ['#town', 'li:only-child:text("London")', 'Lo'],
      ['li:text("London")', 'text=Heard London'],
      ['#plan', 'li:text("Silver")'],
      ['li:text("Silver")', 'text=Heard Silver'],
      ['.MuiSlider-rail', 'text=Heard 50'],
    ],
  },
  {
    name: 'Fomantic UI (jQuery)',
    packages: ['fomantic-ui-css@2.9.4', 'jquery@3.8.0'],
    pages: single(
      styles('semantic.min.css') +
        scripts('dist/jquery.min.js', 'semantic.min.js'),
      `<form class="ui form segment"><div class="field"><input name="who" id="who"></div>
        <div class="field"><select class="ui dropdown" multiple><option value="">Plans<option>Gold<option>Silver</select></div>
        <div class="field"><div class="ui toggle checkbox"><input type="checkbox"><label>Paperless</label></div></div>
        <button class="ui primary button"><i class="paper plane icon"></i>Apply</button><div class="ui error message"></div></form>
      <div class="ui modal"><div class="header">Thank you</div></div>
      <script>$('select').dropdown(); $('.checkbox').checkbox();
        $('form').form({ fields: { who: 'notEmpty' }, onSuccess: () => !$('.modal').modal('show') })</script>`,
    ),
    steps: [
      ['text=Apply', 'text=must have a value'],
      ['#who', 'form', 'Ada'],
      ['text=Paperless', '.checkbox.checked'],
      ['.ui.dropdown', '.menu.visible:not(.animating)'],
      ['.item:text("Silver")', 'a.label:has-text("Silver")'],
      ['#who', '.dropdown:not(.visible)'],
      ['text=Apply', '.modal.active'],
    ],
  },
];
