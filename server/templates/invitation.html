{% extends "layout.html" %}
{% import "components.html" as components %}

{% block heading %}{{ title }}{% endblock %}

{% block content %}
<p style="margin: 0;">{{ translation.invitation.introduction }}</p>
<div class="panel" style="margin: 20px 0; padding: 16px 16px 4px; border-radius: 12px;
                          background: #E8EEF6;">
  {% for (label, value) in rows %}
  {{ components::note(label) }}
  <p style="margin: 0 0 12px; font-weight: 600;">{{ value }}</p>
  {% endfor %}
</div>
<ol style="margin: 0 0 20px; padding-left: 22px;">
  {% for step in translation.invitation.steps %}
  <li style="margin-bottom: 8px;">{{ step }}</li>
  {% endfor %}
</ol>
{{ components::note(translation.invitation.visibility) }}
{% endblock %}

{% block footer %}{{ translation.invitation.footer }}{% endblock %}
