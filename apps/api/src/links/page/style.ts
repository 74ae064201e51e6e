import { cardShadow, color, fontSize, radius, space } from "@ips/shared/tokens";

const rem = (pixels: number): string => `${pixels / 16}rem`;

// The phone's own typeface: a font would cost more data than the whole page.
export const STYLE = `
*{box-sizing:border-box;margin:0;padding:0}
body{font:${rem(fontSize.body)}/1.4 Inter,system-ui,sans-serif;color:${color.text};background:${color.page};max-width:36rem;margin:auto;padding:${space.lg}px;overflow-wrap:anywhere}
header{display:flex;justify-content:space-between;gap:${space.md}px;font-weight:600}
h1,.when{font-size:${rem(fontSize.title)};font-weight:700;line-height:1.2}
h1{margin:${space.md}px 0}
h2,h3{font-size:inherit;font-weight:600}
#live{font-size:${rem(fontSize.caption)};color:${color.textSecondary}}
#live.on{color:${color.greenText}}
#live.on:before{content:"";display:inline-block;width:8px;height:8px;margin-right:6px;border-radius:4px;background:${color.greenGraphic}}
section{border-radius:${radius.card}px;padding:${space.lg}px;margin-bottom:${space.md}px;box-shadow:${cardShadow}}
section p{font-size:${rem(fontSize.caption)};color:${color.textSecondary};white-space:pre-line}
.top{background:${color.greenTint};box-shadow:none}
.top p{color:${color.greenText}}
.top .when{font-size:${rem(fontSize.title)};color:${color.text};margin:${space.xs}px 0 ${space.sm}px}
.late{background:${color.noticeTint}}
.late p{color:${color.noticeText}}
.bar{display:flex;gap:${space.xs}px}
.bar i{flex:1;height:4px;border-radius:2px;background:${color.greenTrack}}
.bar .on{background:${color.greenGraphic}}
ol{list-style:none}
li{position:relative;padding:0 0 ${space.md}px 34px;min-height:34px}
li:last-child{padding-bottom:0}
li:before{content:"";position:absolute;left:10px;top:11px;bottom:-11px;width:2px;background:${color.line}}
li:last-child:before{display:none}
li:after{content:"";position:absolute;left:0;top:0;width:22px;height:22px;box-sizing:border-box;border-radius:11px;border:2px solid ${color.line};background:${color.page};color:${color.page};font:700 13px/18px sans-serif;text-align:center}
.done:before{background:${color.greenGraphic}}
.done:after{content:"\\2713"/"";border-color:${color.greenGraphic};background:${color.greenGraphic}}
.current:after{border:6px solid ${color.greenGraphic}}
.current h2{color:${color.greenText}}
.ahead h2{color:${color.textSecondary}}
.ended:after{content:"\\d7"/"";border-color:${color.errorText};background:${color.errorText}}
.news{margin-top:${space.sm}px;padding:${space.sm}px ${space.md}px;border-radius:${radius.input}px;background:${color.sunken};font-size:${rem(fontSize.caption)}}
.notice,.notice p{background:${color.noticeTint};color:${color.noticeText}}
.unseen{position:absolute;clip-path:inset(50%);width:1px;height:1px;overflow:hidden}
`.replaceAll("\n", "");
