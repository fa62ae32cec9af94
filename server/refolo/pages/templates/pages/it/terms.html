{% extends "pages/bilingual.html" %}
{% block title %}Regole della community{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">
  Refolo è pubblicato da {{ publisher.name }}, {{ publisher.address }}. Chiunque può leggerlo. Questi
  termini si applicano quando crei un account.
</p>

<section class="card">
  <h2>Prima di tutto, la sicurezza</h2>
  <p>
    Le informazioni su vento, maree, correnti e meteo sono solo indicative. Possono essere in
    ritardo, incomplete o errate, e un avviso può non arrivare. Non sostituiscono le fonti ufficiali
    né gli strumenti di navigazione. La decisione di uscire in mare è sempre tua.
  </p>
</section>

<h2>Il tuo account</h2>
<p>
  Devi avere almeno 16 anni. Usa un indirizzo e-mail tuo e un nome che non ti faccia passare per
  un’altra persona. Non condividere mai i codici di accesso.
</p>

<h2>Cosa non tolleriamo</h2>
<ul>
  <li>Insulti, minacce, molestie, incitamento all’odio, contenuti violenti o sessualmente espliciti.</li>
  <li>Truffe e annunci di merce rubata, contraffatta o illegale.</li>
  <li>Spam e pubblicità estranea al mare o allo sport.</li>
  <li>Aggiornamenti sulle condizioni che sai essere falsi.</li>
  <li>Foto, testi o dati personali di altri, senza il loro permesso.</li>
</ul>

<h2>I tuoi contenuti</h2>
<p>
  Ciò che pubblichi resta tuo e ne sei responsabile. Ci autorizzi a conservarlo e a mostrarlo
  nell’app e nelle pagine di condivisione, finché non lo elimini.
</p>

<h2>Mercatino e bacheca equipaggi</h2>
<p>
  Gli accordi si prendono tra utenti. Non gestiamo pagamenti e non verifichiamo attrezzature, barche,
  patenti o assicurazioni. Guarda un oggetto prima di pagarlo e conosci lo skipper prima di salire a
  bordo.
</p>

<h2>Segnalazioni e moderazione</h2>
<p>
  Dall’app puoi segnalare qualsiasi contenuto, messaggio o utente e bloccare chiunque. Un contenuto
  segnalato da tre persone diverse viene nascosto automaticamente finché la redazione non lo ha
  verificato. La redazione può rimuovere i contenuti e sospendere gli account che violano questi
  termini. Per contestare una decisione scrivi a
  <a href="mailto:{{ publisher.email }}">{{ publisher.email }}</a>.
</p>

<h2>I contenuti della rivista</h2>
<p>
  Articoli, video ed edizioni appartengono all’editore o ai loro autori e sono per uso personale.
  Puoi condividerne liberamente i link.
</p>

<h2>Recesso e modifiche</h2>
<p>
  Puoi <a href="/delete-account?lang=it">eliminare il tuo account</a> in qualsiasi momento. Se questi
  termini cambiano, la nuova versione compare in questa pagina. Restano salvi i tuoi diritti di
  consumatore.
</p>
{% endblock %}
