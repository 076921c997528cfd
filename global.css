/* The one theme. Class names read it directly; icons, charts and navigation read it through useColor. */
@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* Spacing is in points and type in rem, so that only text grows with a browser's text size. */
  --spacing: 4px;

  --text-display: 1.875rem;
  --text-display--line-height: 2.25rem;
  --text-figure: 1.75rem;
  --text-figure--line-height: 2.125rem;
  --text-title: 1.3125rem;
  --text-title--line-height: 1.625rem;
  --text-heading: 1.0625rem;
  --text-heading--line-height: 1.375rem;
  --text-body: 0.9375rem;
  --text-body--line-height: 1.375rem;
  --text-label: 0.875rem;
  --text-label--line-height: 1.1875rem;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.125rem;
  --text-overline: 0.6875rem;
  --text-overline--line-height: 0.875rem;

  /* A phone picks a bundled font by family name, not by weight. */
  --font-weight-*: initial;
  --font-regular: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  /* The backdrop that the demos are rendered on, in both themes. */
  --color-stage: #686868;

  --radius-tile: 14px;
  --radius-field: 18px;
  --radius-card: 22px;
  --radius-hero: 28px;

  --shadow-row: 0 8px 20px #3c28140f;
  --shadow-card: 0 12px 28px #3c28141a;
  --shadow-float: 0 16px 34px #17141147;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #ece8e1;
      --color-panel: #fdfbf7;
      --color-recess: #e1dcd3;
      --color-strong: #201c18;
      --color-soft: #524c44;
      --color-faint: #635c52;
      --color-emberText: #a3350f;
      --color-good: #3b6335;
      --color-bad: #a82430;
      --color-caution: #76530a;
      --color-ember: #b93e14;
      --color-edge: #7f776b;
      --color-onFill: #fff9f3;
      --color-emberWash: #f9e4d9;
      --color-goodWash: #e3ecdb;
      --color-badWash: #f9e1e0;
      --color-slab: #2a2520;
      --color-onSlab: #f7f2ea;
      --color-onSlabSoft: #bfb6a9;
      --color-onSlabEmber: #ff8f61;
      --color-rule: #dad4ca;
      --color-scrim: #17141180;
    }

    @variant dark {
      --color-page: #171411;
      --color-panel: #24201b;
      --color-recess: #312c26;
      --color-strong: #f5f0e8;
      --color-soft: #cfc7bb;
      --color-faint: #a9a093;
      --color-emberText: #ff9668;
      --color-good: #9cc58d;
      --color-bad: #ff9494;
      --color-caution: #e3ba68;
      --color-ember: #f27a49;
      --color-edge: #8a8174;
      --color-onFill: #1f1008;
      --color-emberWash: #40261a;
      --color-goodWash: #25321f;
      --color-badWash: #432022;
      --color-slab: #3d362e;
      --color-onSlab: #f7f2ea;
      --color-onSlabSoft: #c9c0b3;
      --color-onSlabEmber: #ff9668;
      --color-rule: #3a342d;
      --color-scrim: #000000a6;
    }
  }
}
