{#- Tables and inline styles, because many mail clients support nothing else. -#}
<!doctype html>
<html lang="{{ translation.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Registra</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0B1320 !important; }
      .card { background: rgb(22, 33, 51) !important; color: #EBF1FA !important; }
      .panel { background: rgb(34, 48, 71) !important; }
      .secondary { color: #A3B1C7 !important; }
      .button { background: #7DB9FF !important; color: #04214A !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; padding: 24px 16px; background: #F1F5FA;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
         style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word;
                font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
    <tr>
      <td style="padding: 22px 24px; border-radius: 16px 16px 0 0; background: #0A4DB8;
                 background-image: linear-gradient(135deg, #0A4DB8, #0D68DE);
                 color: #FFFFFF; font-size: 22px; font-weight: 700;">Registra</td>
    </tr>
    <tr>
      <td class="card" style="padding: 28px 24px; border-radius: 0 0 16px 16px;
                              background: #FFFFFF; color: #0F1D33;">
        <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px;">
          {%- block heading %}{% endblock -%}
        </h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td class="secondary" style="padding: 16px 24px; color: #52617A; font-size: 13px;
                                   line-height: 18px; text-align: center;">
        {% block footer %}{% endblock %}
      </td>
    </tr>
  </table>
</body>
</html>
