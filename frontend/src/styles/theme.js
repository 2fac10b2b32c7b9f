export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, dialog: 20, pill: 999 };
export const fontSize = { caption: 12, small: 14, body: 16, heading: 18, title: 20, figure: 28 };

/** The least size of anything that can be tapped. */
export const TOUCH = 48;

export const HEADER_HEIGHT = 56;

/** From this width the app shows a side rail, and tables spread out. */
export const DESK_WIDTH = 900;
export const contentWidth = { normal: 760, wide: 1280 };

const tone = (text, fill) => ({ text, fill });

export const themes = {
  light: {
    dark: false,
    colors: {
      brand: '#15803d',
      onBrand: '#ffffff',
      brandText: '#15803d',
      tint: '#dcfce7',
      page: '#f9fafb',
      surface: '#ffffff',
      border: '#e5e7eb',
      fieldBorder: '#6b7280',
      pressed: '#f3f4f6',
      skeleton: '#d1d5db',
      text: '#111827',
      secondary: '#4b5563',
      muted: '#6b7280',
      danger: '#dc2626',
      onDanger: '#ffffff',
      income: '#16a34a',
      expense: '#d97706',
      net: '#2563eb',
      scrim: 'rgba(17, 24, 39, 0.6)',
      onScrim: '#ffffff',
    },
    tones: {
      green: tone('#166534', '#dcfce7'),
      amber: tone('#92400e', '#fef3c7'),
      red: tone('#991b1b', '#fee2e2'),
      grey: tone('#374151', '#e5e7eb'),
      blue: tone('#1e40af', '#dbeafe'),
      purple: tone('#6b21a8', '#f3e8ff'),
    },
    shadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
  },
  dark: {
    dark: true,
    colors: {
      brand: '#16a34a',
      onBrand: '#111827',
      brandText: '#4ade80',
      tint: '#14532d',
      page: '#111827',
      surface: '#1f2937',
      border: '#374151',
      fieldBorder: '#9ca3af',
      pressed: '#374151',
      skeleton: '#4b5563',
      text: '#f9fafb',
      secondary: '#d1d5db',
      muted: '#9ca3af',
      danger: '#f87171',
      onDanger: '#111827',
      income: '#4ade80',
      expense: '#fbbf24',
      net: '#60a5fa',
      scrim: 'rgba(0, 0, 0, 0.7)',
      onScrim: '#ffffff',
    },
    tones: {
      green: tone('#bbf7d0', '#14532d'),
      amber: tone('#fde68a', '#78350f'),
      red: tone('#fecaca', '#7f1d1d'),
      grey: tone('#e5e7eb', '#374151'),
      blue: tone('#bfdbfe', '#1e3a8a'),
      purple: tone('#e9d5ff', '#4c1d95'),
    },
    shadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
};

/** The tone of each status, wherever it is shown. */
export const STATUS_TONES = {
  pending: 'amber',
  queued: 'amber',
  approved: 'green',
  published: 'green',
  occupied: 'green',
  active: 'green',
  rejected: 'red',
  overdue: 'red',
  failed: 'red',
  retracted: 'red',
  withdrawn: 'grey',
  draft: 'grey',
  vacant: 'grey',
  ended: 'grey',
};
