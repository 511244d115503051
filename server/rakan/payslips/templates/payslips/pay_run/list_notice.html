{% if items %}
  <p class="rk-notice {{ tone }}">
    {{ text }}: {{ items|slice:":20"|join:", " }}{% if items|length > 20 %} and {{ items|length|add:"-20" }} more{% endif %}.
  </p>
{% endif %}
