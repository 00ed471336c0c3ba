/** The look of LOOK.md in the system's own typeface, so that the page is one small request. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #f3f7f4; --card: #fff; --line: #e2e9e4; --text: #16201a; --quiet: #5b6960;
  --brand: #10b981; --ink: #07130d; --green: #047857; --tint: #e2f7f0; --red: #b91c1c; --blue: #1d4ed8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1118; --card: #151f2b; --line: #2c3948; --text: #f4f7f5; --quiet: #aab4b0;
    --brand: #34d981; --green: #34d981; --tint: #163331; --red: #f87171; --blue: #60a5fa;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
body {
  max-width: 480px; margin: auto; padding: 0 20px 32px; background: var(--page); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
}
a { color: var(--green) }
a:active { opacity: .65 }
header, nav { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between }
header { min-height: 64px }
header b { color: var(--green); font-size: 1.375rem }
nav a { padding: 12px 10px; color: var(--quiet); font-size: .875rem; line-height: 1.45; font-weight: 600 }
nav [aria-current=true] { color: var(--text); text-decoration: none }
main { display: grid; gap: 14px }
section { display: grid; gap: 4px; padding: 20px; border: 1px solid var(--line); border-radius: 24px; background: var(--card) }
h1 { font-size: 1.375rem; line-height: 1.27 }
h2 { margin: 8px 4px -4px; color: var(--quiet); font-size: .75rem; letter-spacing: .05em; text-transform: uppercase }
h3 { font-size: 1rem }
li { list-style: none }
li + li { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--line) }
.hero { justify-items: center; text-align: center }
.face {
  display: grid; place-items: center; width: 96px; height: 96px; margin-bottom: 8px; border-radius: 30px;
  background: var(--tint); color: var(--green); font-size: 34px; font-weight: 700; object-fit: cover;
}
dl { display: grid; grid-template-columns: repeat(2, 1fr); gap: 12px 4px; width: 100%; margin-top: 12px; padding-top: 16px; border-top: 1px solid var(--line) }
dl div { display: flex; flex-direction: column-reverse; justify-content: flex-end }
dt { color: var(--quiet); font-size: .75rem }
dd { font-size: .9375rem; font-weight: 700 }
@media (min-width: 24em) { dl { grid-template-columns: repeat(4, auto) } }
.quiet { color: var(--quiet); font-size: .875rem }
.note { text-align: center }
.time { font-size: 1.375rem; line-height: 1.27; font-weight: 700 }
.pill { justify-self: start; margin-bottom: 6px; padding: 4px 10px; border-radius: 12px; background: var(--tint); color: var(--green); font-size: .75rem; font-weight: 600 }
.red { color: var(--red) }
.blue { color: var(--blue) }
.won { color: var(--green) }
.button { padding: 14px; border-radius: 12px; background: var(--brand); color: var(--ink); font-weight: 600; text-align: center; text-decoration: none }
`;
