/* The colour variables are the tokens of src/constants/colors.ts; render-console.tsx defines them. */
@import './fonts.css';
@import './base.css';
@import './controls.css';
@import './layout.css';
@import './detail.css';
