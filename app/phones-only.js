throw new Error("This library is left out of the web app. Give the module that needs it a .web twin.");
