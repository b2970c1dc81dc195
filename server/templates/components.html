{% macro button(url, label) %}
<a class="button" href="{{ url }}"
   style="display: block; margin: 24px 0; padding: 14px 24px; border-radius: 26px;
          background: #0B5ED7; color: #FFFFFF; font-weight: 600; text-align: center;
          text-decoration: none;">{{ label }}</a>
{% endmacro %}

{% macro note(text) %}
<p class="secondary" style="margin: 0; color: #52617A; font-size: 14px; line-height: 20px;">
  {{- text -}}
</p>
{% endmacro %}
