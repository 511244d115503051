/* The back office's colours, and their application to unfold's own pages. */
:root {
  --rk-card: #ffffff;
  --rk-fill: #f2f3f6;
  --rk-border: #e1e3ea;
  --rk-control-border: #e1e3ea;
  --rk-text: #0f172a;
  --rk-muted: #5b6577;
  --rk-accent: #4f46e5;
  --rk-on-accent: #ffffff;
  --rk-accent-tint: #eef0ff;
  --rk-accent-text: #4338ca;
  --rk-success-tint: #e7f9f0;
  --rk-success-text: #047857;
  --rk-warning-tint: #fff5e0;
  --rk-warning-text: #a14a06;
  --rk-danger-tint: #fef0f0;
  --rk-danger-text: #b91c1c;
  --rk-info-tint: #eaf3ff;
  --rk-info-text: #1d4ed8;
  --rk-pink-tint: #fdf0f7;
  --rk-pink-text: #be185d;
}
:root.dark {
  color-scheme: dark;
  --rk-card: #15171f;
  --rk-fill: #1e212c;
  --rk-border: #262a35;
  --rk-control-border: #475063;
  --rk-text: #f1f5f9;
  --rk-muted: #9aa6ba;
  --rk-accent: #8f98fa;
  --rk-on-accent: #0b0d12;
  --rk-accent-tint: #22244a;
  --rk-accent-text: #b4bcfd;
  --rk-success-tint: #122e2a;
  --rk-success-text: #6ee7b7;
  --rk-warning-tint: #33291a;
  --rk-warning-text: #fcd34d;
  --rk-danger-tint: #361b22;
  --rk-danger-text: #fca5a5;
  --rk-info-tint: #18263f;
  --rk-info-text: #93c5fd;
  --rk-pink-tint: #321f31;
  --rk-pink-text: #f9a8d4;
}

/* Adjustments to unfold's own pages */
#nav-sidebar-apps ol a {
  height: 32px;
}
/* The last sections are below the fold on a laptop, so the scrollbar always shows. */
#nav-sidebar-apps .simplebar-scrollbar::before {
  background: var(--rk-muted);
  opacity: 0.4;
}
#main input[type='checkbox'] {
  accent-color: var(--rk-accent);
}
#main .checked\:bg-green-500:checked {
  background: var(--color-primary-600);
}
/* Tailwind's border reset turns off the browser's own animated bar. */
progress {
  border: revert;
}
#main .bg-red-600 {
  background: #b91c1c;
}
#result_list .sortremove,
#result_list .sortpriority {
  display: none;
}
#result_list :is(.field-at, .field-type) {
  white-space: nowrap;
}
/* unfold keeps these light-theme shades in the dark theme, where they lack contrast. */
.dark body {
  --color-base-500: #9aa6ba;
  --color-base-700: #475063;
}
.dark .text-primary-600 {
  color: var(--rk-accent);
}
#submit-row > div,
#main .lg\:backdrop-blur-xs {
  background: var(--rk-card);
}
#changelist .rk-empty {
  border-radius: 0 0 10px 10px;
}

@media print {
  #page > :not(#main),
  #header-inner .rk-row {
    display: none;
  }
  /* Backgrounds are not printed, so the dark theme's text would be pale on white. */
  #main * {
    color: #000000;
  }
}
