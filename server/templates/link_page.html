{% extends "layout.html" %}
{% import "components.html" as components %}

{% block heading %}
{%- if valid_token.is_some() -%}
{{ translation.link_page.title }}
{%- else -%}
{{ translation.link_page.expired_title }}
{%- endif -%}
{% endblock %}

{% block content %}
{% if let Some(token) = valid_token %}
<p style="margin: 0;">{{ translation.link_page.introduction }}</p>
{{ components::button(format!("registra://sign-in?token={}", token), translation.link_page.button) }}
{{ components::note(translation.link_page.other_device) }}
{% else %}
<p style="margin: 0;">{{ translation.link_page.expired_explanation }}</p>
{% endif %}
{% endblock %}
