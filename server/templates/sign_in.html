{% extends "layout.html" %}
{% import "components.html" as components %}

{% block heading %}{{ translation.sign_in.title }}{% endblock %}

{% block content %}
<p style="margin: 0;">{{ translation.sign_in.introduction }}</p>
{{ components::button(link_url, translation.sign_in.button) }}
<p style="margin: 0;">{{ translation.sign_in.code_introduction }}</p>
<p class="panel"
   style="margin: 12px 0 16px; padding: 16px; border-radius: 12px; background: #E8EEF6;
          font-size: 30px; font-weight: 700; line-height: 36px; letter-spacing: 8px;
          text-align: center;">{{ code }}</p>
{{ components::note(translation.sign_in.expiry) }}
{% endblock %}

{% block footer %}{{ translation.sign_in.footer }}{% endblock %}
