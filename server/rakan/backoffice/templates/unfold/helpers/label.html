{# unfold's status label, drawn as the chip that the custom pages use. #}
{% firstof type variant "neutral" as tone %}
<span class="rk-chip rk-{% if tone == 'primary' %}accent{% else %}{{ tone }}{% endif %} {{ class }}">{{ text }}</span>
