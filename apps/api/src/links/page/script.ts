/**
 * Keeps the page current. It is plain old JavaScript in a string, for the browsers of cheap phones.
 * The page is fetched again only when its version is behind, and at a random moment, as a container's readers are many.
 */
export const SCRIPT = `
(function(){
var path=location.pathname.replace(/\\/$/,""),badge=document.getElementById("live"),main=document.querySelector("main"),source,timer,failures=0;
if(!window.EventSource||!window.fetch)return;
function show(text){badge.textContent=text;badge.className=text=="Live"?"on":""}
function wait(then,ms){clearTimeout(timer);timer=setTimeout(then,ms)}
function close(){if(source)source.close();clearTimeout(timer)}
function load(){return fetch(path).then(function(reply){
 if(!reply.ok&&reply.status!=404)throw reply;
 return reply.text().then(function(html){
  var page=new DOMParser().parseFromString(html,"text/html"),fresh=page.querySelector("main"),version=fresh.dataset.version;
  if(+version<=+main.dataset.version)return;
  document.title=page.title;main.innerHTML=fresh.innerHTML;main.dataset.version=version||"";
  document.getElementById("said").textContent=page.title;
  if(!version){close();show("");document.getElementById("number").textContent=""}})})}
function lost(){close();show("Not live");
 wait(connect,Math.min(30000,2000<<Math.min(failures++,4))*(0.5+Math.random()/2));load().catch(Object)}
function alive(){wait(lost,40000)}
function connect(){close();
 if(!main.dataset.version)return;
 if(document.hidden)return show("");
 var opened=source=new EventSource(path+"/stream");alive();
 source.onerror=lost;
 source.addEventListener("heartbeat",alive);
 source.addEventListener("changed",function(){close();wait(connect,Math.random()*1500)});
 source.addEventListener("ready",function(event){alive();
  (+event.data>+main.dataset.version?load():Promise.resolve()).then(function(){if(opened.readyState==1){failures=0;show("Live")}},lost)})}
document.addEventListener("visibilitychange",connect);addEventListener("online",connect);addEventListener("offline",lost);connect()
})()`.replace(/\n */g, "");
