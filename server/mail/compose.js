import Handlebars from 'handlebars';

// Mail clients ignore style sheets, so every style is inline.
const renderHtml = Handlebars.compile(`<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F1F2F3;color:#2E2929;font:16px/1.5 Nunito,'Segoe UI',Helvetica,Arial,sans-serif">
  <div style="max-width:480px;margin:0 auto;padding:28px;background:#FFFFFF;border-radius:19px">
    <p style="margin:0 0 20px;color:#006EC2;font-size:18px;font-weight:700">Punchwell</p>
    <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{heading}}</h1>
    {{#if code}}
    <p style="margin:16px 0;padding:14px;background:#F1F2F3;border-radius:11px;text-align:center;font-size:30px;font-weight:700;letter-spacing:6px">{{code}}</p>
    {{/if}}
    {{#each paragraphs}}
    {{#if rows}}
    <table style="width:100%;margin:0 0 16px;padding:8px 14px;background:#F1F2F3;border-radius:11px;font-size:14px">
      {{#if title}}<caption style="padding-bottom:6px;text-align:left;font-size:16px;font-weight:700">{{title}}</caption>{{/if}}
      {{#each rows}}
      <tr>
        <th scope="row" style="padding:2px 12px 2px 0;color:#5E5E5E;font-weight:400;text-align:left;vertical-align:top">{{label}}</th>
        <td style="text-align:right">{{value}}</td>
      </tr>
      {{/each}}
    </table>
    {{else if url}}
    <p style="margin:20px 0"><a href="{{url}}" style="display:block;padding:14px;background:#006EC2;border-radius:11px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{label}}</a></p>
    {{else}}
    <p style="margin:0 0 12px;white-space:pre-line">{{this}}</p>
    {{/if}}
    {{/each}}
    {{#if footnote}}
    <p style="margin:20px 0 0;color:#5E5E5E;font-size:13px">{{footnote}}{{#with footLink}} <a href="{{url}}" style="color:#006EC2">{{label}}</a>{{/with}}</p>
    {{/if}}
  </div>
</body>
</html>`);

function asText(paragraph) {
  const {title, rows, url} = paragraph;
  if (url) return `${paragraph.label}: ${url}`;
  if (!rows) return paragraph;
  const lines = rows.map(({label, value}) => `${label}: ${value}`);
  return [title, ...lines].filter(Boolean).join('\n');
}

/**
 * A mail's `{subject, text, html}`. A paragraph is plain text, a button, `{label, url}`, or a
 * table, `{title, rows: [{label, value}]}`. A `footLink`, `{label, url}`, follows the footnote.
 */
export function composeMail(content) {
  const {subject, heading = subject, code, paragraphs, footnote} = content;
  return {
    subject,
    text: [heading, code, ...paragraphs, footnote, content.footLink]
      .filter(Boolean)
      .map(asText)
      .join('\n\n'),
    html: renderHtml({...content, heading}),
  };
}
